import type {ListedAward} from '@bidfinder/core/api/awards';
import {
  awardUrl,
  describeAmount,
  describeAwardDay,
  describeAwardPlace,
} from '@bidfinder/core/pricing/award-words';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../../constants/theme';
import {openExternal} from '../../../utils/openExternal';
import {Pill} from '../../ui/Pill';
import {TextLink} from '../../ui/TextLink';
import {Txt} from '../../ui/Txt';

type Props = {award: ListedAward; sample: boolean};

export function AwardRow({award, sample}: Props): ReactElement {
  return (
    <View style={styles.award}>
      <View style={styles.top}>
        <Txt kind="strong">{describeAmount(award)}</Txt>
        {award.isCeiling && <Pill tone="amber" label="Ceiling, not a price" />}
        {sample && <Pill tone="grey" label="Sample" />}
      </View>
      <Txt kind="smallLabel">{award.title}</Txt>
      {!!award.winner && <Txt kind="small">Won by {award.winner}</Txt>}
      <Txt kind="caption" ink="muted">
        {[describeAwardDay(award), award.agency, describeAwardPlace(award)].join(' · ')}
      </Txt>
      {!sample && (
        <TextLink
          role="link"
          icon={ExternalLink}
          label="Award notice on SAM.gov"
          aria-label={`Award notice on SAM.gov: ${award.title}`}
          onPress={() => openExternal(awardUrl(award))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  award: {gap: 2, paddingTop: 10, borderTopWidth: 1, borderTopColor: palette.line},
  top: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
});
