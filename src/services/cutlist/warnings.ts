import type { PieceFacts } from './types';

// A warning is written among a piece's ends, so that it outlasts its spool and goes along with a copy.
const WRITTEN = /CHECK: ([^.]*)\. ?/;

type Ends = Pick<PieceFacts, 'ends'>;

export const warningIn = ({ ends }: Ends) => WRITTEN.exec(ends)?.[1];

/** The piece with this warning in place of any that it had, or with none. */
export const withWarning = <Piece extends Ends>(piece: Piece, warning?: string): Piece => ({
  ...piece,
  ends: `${warning ? `CHECK: ${warning}. ` : ''}${piece.ends.replace(WRITTEN, '')}`.trim(),
});
