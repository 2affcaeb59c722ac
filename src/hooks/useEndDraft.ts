import { useState } from 'react';

import { useAppState } from '../contexts/StoreContext';
import {
  canAddPart,
  fitEnd,
  groupOf,
  partsOf,
  partsOffered,
  withRating,
  type Group,
  type Part,
  type Rating,
  type Setting,
} from '../services/catalog';
import type { PipeChoice } from '../services/records';

export interface EndChoice {
  /** Null until something is picked. An open end has no parts. */
  parts: Part[] | null;
  pipe: PipeChoice;
}

interface Draft extends EndChoice {
  /** The next pick goes after the last part, and not in its place. */
  adding: boolean;
  /** The group that the user opened. Until then it follows the part. */
  group: Group | null;
  /** The kinds and sizes of pipe are showing, in place of the stack. */
  unfolded: boolean;
  /** The gasket's thickness is showing, in place of the part's options. */
  onGasket: boolean;
}

/** An elbow is picked in one tap. Any other part has more to show than an unfolded pipe leaves room for. */
const needsRoom = (part?: Part) => part !== undefined && groupOf(part) !== 'elbow';

const placeAfter = (before: Part[], setting: Setting) => ({
  before,
  offered: partsOffered(before, setting),
});

/** An end while it is being picked, and what can go on it next. */
export function useEndDraft(current: EndChoice, usual?: Group) {
  const saved = useAppState((state) => state.fittings.items);
  const [draft, setDraft] = useState<Draft>({
    ...current,
    adding: false,
    group: null,
    unfolded: !current.pipe.size,
    onGasket: false,
  });
  const change = (patch: Partial<Draft>) => setDraft((now) => ({ ...now, ...patch }));

  const { pipe, adding, unfolded } = draft;
  const setting = { pipe, saved };
  const parts = draft.parts ?? [];
  const part = adding ? undefined : parts.at(-1);
  // A pick replaces the last part, or as many more as it takes for its kind to join.
  const last = placeAfter(adding ? parts : parts.slice(0, -1), setting);
  const places = [
    last,
    ...(adding ? [] : last.before.map((_, i) => placeAfter(parts.slice(0, i), setting)).reverse()),
  ];
  // Only a valve goes after the last part without being asked to, as it can replace no flange.
  const valves = {
    before: parts,
    offered: (part ? partsOffered(parts, setting) : []).filter((each) => groupOf(each) === 'valve'),
  };
  const { before, offered } =
    [...places, valves].find(
      (place) =>
        draft.group === 'other' || place.offered.some((each) => groupOf(each) === draft.group),
    ) ?? last;
  const replacing = new Set(places.flatMap((place) => place.offered.map(groupOf)));
  const open = new Set<Group>([...replacing, ...valves.offered.map(groupOf), 'other']);
  const wanted = [
    draft.group,
    part && groupOf(part),
    draft.parts?.length === 0 && 'other',
    replacing.has('valve') && 'valve',
    usual,
    ...open,
  ] as const;

  const pick = (next: Part) =>
    change({
      parts: [...before, next],
      adding: false,
      onGasket: next.kind === 'gasket',
      unfolded: unfolded && !(needsRoom(next) && (pipe.size || next.kind !== 'fitting')),
    });

  return {
    ...draft,
    setting,
    before,
    part,
    offered,
    end: fitEnd(parts, setting),
    /** The groups that this kind of pipe has, and those with a part that can join here. */
    groups: { all: new Set<Group>([...partsOf(pipe.family).map(groupOf), 'other']), open },
    group: wanted.find((group): group is Group => Boolean(group && open.has(group))) ?? 'other',
    canAdd: !adding && canAddPart(parts, setting),

    /** Where nothing is picked yet, a group of one part picks that. */
    showGroup(group: Group) {
      const [only, another] = offered.filter((each) => groupOf(each) === group);
      change({ group, onGasket: false });
      if (only && !another && !part && group !== 'other') pick(only);
    },
    showGasket: () => change({ onGasket: !draft.onGasket }),
    toggleFold: () => change({ unfolded: !unfolded }),
    addPart: () => change({ adding: true, group: null, unfolded: false, onGasket: false }),
    rate: (rating: Rating) => change({ parts: withRating(parts, rating) }),
    leaveOpen: () => change({ parts: [], adding: false }),

    pick,

    /** Takes a part out, and with it any after it that no longer join. */
    remove(index: number) {
      const rest = parts.filter((_, i) => i !== index);
      const kept = rest.slice(0, fitEnd(rest, setting).fault?.index);
      change({
        parts: kept.length > 0 ? kept : null,
        adding: kept.length > 0 && canAddPart(kept, setting),
        onGasket: false,
      });
    },

    changePipe: (patch: Partial<PipeChoice>) =>
      setDraft((now) => ({
        ...now,
        pipe: { ...now.pipe, ...patch },
        unfolded: now.unfolded && !(!now.pipe.size && patch.size && needsRoom(part)),
      })),
  };
}

export type EndDraft = ReturnType<typeof useEndDraft>;
