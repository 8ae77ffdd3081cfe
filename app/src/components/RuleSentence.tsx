import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import type { ColorName } from '../styles/colors';
import { fontFamilies } from '../styles/typography';

interface RuleSentenceProps {
  /** The result of `formatRuleSentence`. */
  parts: readonly string[];
  color?: ColorName;
}

export function RuleSentence({ parts, color }: RuleSentenceProps): ReactElement {
  return (
    <AppText color={color}>
      {parts.map((part, index) => (
        <AppText key={index} color={color} style={index % 2 === 1 && styles.value}>
          {part}
        </AppText>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: fontFamilies.bold },
});
