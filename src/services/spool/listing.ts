import { answerOf, formatLength, roundAsShown, type Display } from '../calc';
import { MAX_NAME } from '../catalog';
import { deletePieces, isSameSteel, revisePieces, type CutList, type NewPiece } from '../cutlist';
import { pieceFrom } from '../solvers';
import type { Spool } from './types';
import type { WorkedLeg } from './work';

type SpoolPiece = NewPiece & { exact: number };

/** Whether a listed length is still a leg's, whichever units it was rounded in. */
export const holds = (length: number, now?: SpoolPiece) =>
  now !== undefined &&
  (['inches', 'mm'] as const).some((lengths) => roundAsShown(now.exact, { lengths }) === length);

/** A piece for each leg that has a cut, with any field-fit allowance left on. */
export const piecesOf = (
  title: string,
  { stamp }: Spool,
  legs: WorkedLeg[],
  display: Display,
): SpoolPiece[] =>
  legs.flatMap((worked) => {
    const { leg, number } = worked.route;
    const cut = answerOf(worked.cut);
    if (!cut) return [];
    const piece = pieceFrom(cut, worked, display);
    const suffix = `, leg ${number}`;
    return {
      ...piece,
      ...(leg.allowance && {
        length: roundAsShown(cut.length + leg.allowance, display),
        ends: `${piece.ends}; with ${formatLength(leg.allowance, display)} allowance`,
        equation: '',
      }),
      name: title.slice(0, MAX_NAME - suffix.length) + suffix,
      source: `${stamp}/${leg.id}`,
      quantity: 1,
      cut: 0,
      exact: cut.length + (leg.allowance ?? 0),
    };
  });

export const isFrom = ({ stamp }: Spool, { source }: NewPiece) => source?.startsWith(`${stamp}/`);

/** Brings a list's pieces of one spool up to date. `spoiled` are those already cut that will no longer do. */
export function relisted(list: CutList, spool: Spool, pieces: SpoolPiece[], display: Display) {
  const ours = list.pieces.filter((piece) => isFrom(spool, piece));
  if (ours.length === 0) return { list, spoiled: [] };
  const latest = new Map(pieces.map((piece) => [piece.source, piece]));
  const gone = ours.filter(({ source, cut }) => !latest.has(source) && cut === 0);
  const after = revisePieces(
    deletePieces(list, new Set(gone.map(({ number }) => number))),
    (listed) => {
      const piece = listed.source === undefined ? undefined : latest.get(listed.source);
      if (!piece) return undefined;
      const { exact, ...facts } = piece;
      return {
        ...facts,
        quantity: listed.quantity,
        length: (holds(listed.length, piece) ? listed : piece).length,
        // What the user added in the list stays.
        pipe: (isSameSteel(piece.pipe, listed.pipe) ? listed : piece).pipe,
        name: (/, leg \d+$/.test(listed.name) ? piece : listed).name,
      };
    },
  );
  const spoiled = ours
    .filter(
      ({ number, source, cut }) =>
        cut > 0 &&
        (!latest.has(source) ||
          after.pieces.some((piece) => piece.number === number && piece.cut === 0)),
    )
    .map(({ name, source, length }) => {
      const now = latest.get(source);
      return `${name} was cut to ${formatLength(length, display)}. It ${now ? `is now ${formatLength(now.length, display)}, and to cut again` : 'has no cut now'}.`;
    });
  return { list: after, spoiled };
}
