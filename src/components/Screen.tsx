import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useContentStyle} from '../hooks/useContentStyle';
import {createThemedStyles} from '../theme/createThemedStyles';
import {Header, type HeaderProps} from './Header';

export interface ScreenProps extends HeaderProps {
  children?: ReactNode;
}

/** A header above unpadded content, for a screen that brings its own list. */
export function Screen({children, ...headerProps}: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Header {...headerProps} />
      {children}
    </View>
  );
}

/** A header above padded content that scrolls. */
export function ScrollScreen({children, ...headerProps}: ScreenProps): ReactElement {
  const contentStyle = useContentStyle();
  return (
    <Screen {...headerProps}>
      <ScrollView contentContainerStyle={contentStyle} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
