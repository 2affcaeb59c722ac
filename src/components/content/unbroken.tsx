import type { ReactNode } from 'react';
import { Text } from 'react-native';

const HYPHENATED = /(\d+(?:'?-\d+)+(?:\/\d+)?″?)/;

/** Keeps each length among words on one line. A browser would break `25-5/16″` at its hyphen. */
export const unbroken = (words: ReactNode) =>
  typeof words === 'string' && words.includes(' ') && HYPHENATED.test(words)
    ? words.split(HYPHENATED).map((part, i) =>
        i % 2 ? (
          <Text key={i} numberOfLines={1}>
            {part}
          </Text>
        ) : (
          part
        ),
      )
    : words;
