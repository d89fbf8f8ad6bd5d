import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLegalLinks} from '../hooks/useLegalLinks';
import {spacing} from '../theme/tokens';
import {Button} from './Button';

/** A row of `children` and the links to the terms and the privacy policy. */
export function LegalLinks({children}: {children?: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const {openTerms, openPrivacy} = useLegalLinks();
  return (
    <View style={styles.row}>
      {children}
      <Button variant="text" size="compact" label={t('terms')} onPress={openTerms} />
      <Button variant="text" size="compact" label={t('privacy')} onPress={openPrivacy} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
});
