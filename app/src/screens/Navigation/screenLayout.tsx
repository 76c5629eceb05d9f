import {useNavigation} from '@react-navigation/native';
import {QueryClientContext} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {clientFor} from '../../features/cache/freshness';

type Props = {children: ReactElement};

function ScreenQueries({children}: Props): ReactElement {
  const navigation = useNavigation();
  const [client] = useState(() => clientFor(navigation));
  return <QueryClientContext value={client}>{children}</QueryClientContext>;
}

/** Every navigator's `screenLayout`. It lets the refresh rule tell which screen a query is for. */
export function screenLayout({children}: Props): ReactElement {
  return <ScreenQueries>{children}</ScreenQueries>;
}
