import {useState, type ReactElement, type ReactNode} from 'react';
import {TextLink} from './TextLink';

type Props<Item> = {items: Item[]; first: number; children: (item: Item) => ReactNode};

const MORE_AT_A_TIME = 25;

/** The start of a list that may have hundreds of rows, and a way to see more. */
export function ShowingSome<Item>({items, first, children}: Props<Item>): ReactElement {
  const [count, setCount] = useState(first);
  const left = items.length - count;
  return (
    <>
      {items.slice(0, count).map(children)}
      {left > 0 && (
        <TextLink
          label={left > MORE_AT_A_TIME ? `Show more (${left} left)` : `Show ${left} more`}
          onPress={() => setCount(count + MORE_AT_A_TIME)}
        />
      )}
    </>
  );
}
