import type {ReactElement} from 'react';
import {Txt} from './Txt';

type Props = {text: string};

export const withoutMarks = (text: string): string => text.replace(/\*\*(.+?)\*\*/g, '$1');

/** Plain text in which **this** is bold. Nothing else in it is markup. */
export function MarkedText({text}: Props): ReactElement {
  return (
    <Txt kind="small" selectable>
      {text.split(/\*\*(.+?)\*\*/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Txt key={index} kind="smallStrong">
            {part}
          </Txt>
        ),
      )}
    </Txt>
  );
}
