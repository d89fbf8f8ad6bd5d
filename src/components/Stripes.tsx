import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

/** Fills its parent with equal horizontal stripes, one per entry of `fills`. */
export function Stripes({fills}: {fills: string[]}): ReactElement {
  return (
    <>
      {fills.map(fill => (
        <View key={fill} style={[styles.stripe, {backgroundColor: fill}]} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({stripe: {flex: 1}});
