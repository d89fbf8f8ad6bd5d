import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {RowContent} from '../../../components/ListRow';
import {Spinner} from '../../../components/Spinner';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {spacing} from '../../../theme/tokens';

export function WaitingCard({title, subtitle}: {title: string; subtitle: string}): ReactElement {
  useAnnouncement(title);
  return (
    <Card>
      <View accessible role="status" style={styles.row}>
        <View style={styles.spinner}>
          <Spinner />
        </View>
        <RowContent title={title} subtitle={subtitle} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  spinner: {width: 40},
});
