import type {ProductId} from '@bidfinder/core/billing/products';
import type {UseQueryResult} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Product} from '../../../features/billing/billing';
import {OUTCOME_WORDS} from '../../../features/billing/outcomeWords';
import {storeFailureOf} from '../../../features/billing/storeCalls';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {Waiting} from '../../ui/Waiting';
import {ProductChoice} from './ProductChoice';

type Props = {
  query: UseQueryResult<Product[]>;
  offered: Product[];
  chosen: Product | undefined;
  onChoose: (productId: ProductId) => void;
};

export function ProductList({query, offered, chosen, onChoose}: Props): ReactElement {
  if (offered.length > 0) {
    return (
      <View role="radiogroup" aria-label="Plans" style={styles.list}>
        {offered.map(product => (
          <ProductChoice
            key={product.id}
            product={product}
            chosen={product === chosen}
            onChoose={() => onChoose(product.id)}
          />
        ))}
      </View>
    );
  }
  if (query.isFetching) {
    return <Waiting query={query} />;
  }
  const [, message] = OUTCOME_WORDS[query.error ? storeFailureOf(query.error) : 'unavailable'];
  return (
    <EmptyState icon={CloudOff} title="Prices didn't load" message={message}>
      <Button label="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({list: {gap: 8}});
