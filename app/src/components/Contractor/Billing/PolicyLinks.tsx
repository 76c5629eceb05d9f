import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {POLICIES} from '../../../constants/policies';
import {openExternal} from '../../../utils/openExternal';
import {TextLink} from '../../ui/TextLink';

export function PolicyLinks(): ReactElement {
  return (
    <View style={styles.links}>
      {POLICIES.map(({title, url}) => (
        <TextLink key={url} role="link" label={title} onPress={() => openExternal(url)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 24},
});
