import {useEffect, type ComponentProps, type ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Txt} from './Txt';

type Props = Omit<ComponentProps<typeof Txt>, 'children'> & {children: string; urgent?: boolean};

/** A result or an error that a screen reader speaks when it appears or changes. */
export function Announcement({children, urgent, ...rest}: Props): ReactElement {
  // Only a browser makes a Text a live region. There, this call does nothing.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <Txt role={urgent ? 'alert' : undefined} aria-live={urgent ? 'assertive' : 'polite'} {...rest}>
      {children}
    </Txt>
  );
}
