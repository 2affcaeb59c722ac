import { answerOf, formatLength, roundAsShown, type Display } from '../calc';
import { MAX_NAME } from '../catalog';
import {
  deletePieces,
  isSameSteel,
  revisePieces,
  type CutList,
  type NewPiece,
  type Piece,
} from '../cutlist';
import { pieceFrom } from '../solvers';
import type { Spool } from './types';
import type { WorkedLeg } from './work';

/** How a piece's name ends, until the user gives it another. */
const LEG = /, (?:leg \d+|deleted leg)$/;

type SpoolPiece = NewPiece & { exact: number };

/** Whether a listed length is still a leg's, whichever units it was rounded in. */
const holds = (length: number, now: { exact: number }) =>
  (['inches', 'mm'] as const).some((lengths) => roundAsShown(now.exact, { lengths }) === length);

/** A length typed on the list stands for as long as its leg stays as it was then. */
const overrules = ({ length, spoolLength }: Piece, now: { exact: number }) =>
  spoolLength !== undefined && holds(spoolLength, now) && !holds(length, now);

/** Each leg that has a cut, and its `exact` length with any field-fit allowance left on. */
const cutsOf = ({ stamp }: Spool, legs: WorkedLeg[]) =>
  legs.flatMap((worked) => {
    const { id, allowance } = worked.route.leg;
    const cut = answerOf(worked.cut);
    return cut
      ? { worked, cut, source: `${stamp}/${id}`, exact: cut.length + (allowance ?? 0) }
      : [];
  });

export const piecesOf = (
  title: string,
  spool: Spool,
  legs: WorkedLeg[],
  display: Display,
): SpoolPiece[] =>
  cutsOf(spool, legs).map(({ worked, cut, source, exact }) => {
    const { leg, number } = worked.route;
    const piece = pieceFrom(cut, worked, display);
    const suffix = `, leg ${number}`;
    return {
      ...piece,
      ...(leg.allowance && {
        length: roundAsShown(exact, display),
        ends: `${piece.ends}; with ${formatLength(leg.allowance, display)} allowance`,
        equation: '',
      }),
      name: title.slice(0, MAX_NAME - suffix.length) + suffix,
      source,
      quantity: 1,
      cut: 0,
      exact,
    };
  });

export const stampOf = ({ source }: NewPiece) => source?.split('/')[0];

export const isFrom = ({ stamp }: Spool, piece: NewPiece) => stampOf(piece) === stamp;

/** By number, what is wrong with each piece whose leg of this spool has another length, or if it is still to cut, none. */
export function staleAmong(pieces: Piece[], spool: Spool, legs: WorkedLeg[], display: Display) {
  const latest = new Map(cutsOf(spool, legs).map((cut) => [cut.source, cut]));
  return pieces.flatMap((piece): [number, string][] => {
    const now = latest.get(piece.source ?? '');
    if (!now)
      return isFrom(spool, piece) && piece.cut === 0
        ? [[piece.number, 'Its spool has no such cut']]
        : [];
    return holds(piece.length, now) || overrules(piece, now)
      ? []
      : [[piece.number, `Its spool gives ${formatLength(now.exact, display)}`]];
  });
}

/** What a piece's leg gives, where a `length` typed for it is another. */
export function overruledBy(
  length: number,
  source: Piece['source'],
  spool: Spool,
  legs: WorkedLeg[],
  display: Display,
) {
  const now = cutsOf(spool, legs).find((cut) => cut.source === source);
  return now && !holds(length, now) ? roundAsShown(now.exact, display) : undefined;
}

/** Another leg has a deleted one's number. */
const renamedIfDeleted = (piece: Piece, { stamp, legs }: Spool) =>
  legs.some(({ id }) => piece.source === `${stamp}/${id}`)
    ? piece
    : { ...piece, name: piece.name.replace(LEG, ', deleted leg').slice(-MAX_NAME) };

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
      if (!piece) return isFrom(spool, listed) ? renamedIfDeleted(listed, spool) : undefined;
      const { exact, ...facts } = piece;
      return {
        ...facts,
        quantity: listed.quantity,
        length: (holds(listed.length, piece) ? listed : piece).length,
        // What the user added in the list stays.
        pipe: (isSameSteel(piece.pipe, listed.pipe) ? listed : piece).pipe,
        name: (LEG.test(listed.name) ? piece : listed).name,
        ...(overrules(listed, piece) && {
          length: listed.length,
          spoolLength: listed.spoolLength,
          equation: '',
        }),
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
