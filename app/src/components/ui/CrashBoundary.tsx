import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type ReactNode} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import {forgetAllReplies} from '../../features/cache/storedQueries';
import {reportCrash} from '../../features/crashReports/crashReports';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Page} from './Page';

type Props = {children: ReactNode};
type State = {crashed: boolean};

/** A class, because React has no hook that catches a failed render. */
export class CrashBoundary extends Component<Props, State> {
  override state: State = {crashed: false};

  static getDerivedStateFromError(): State {
    return {crashed: true};
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  // A damaged copy of a reply would crash the same screen again.
  private tryAgain = (): Promise<void> =>
    forgetAllReplies().finally(() => this.setState({crashed: false}));

  override render(): ReactNode {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <Page header={<SafeAreaView edges={['top']} />}>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Your saved work is safe. Trying again loads everything afresh, so it needs a connection.">
          <Button label="Try again" onPress={this.tryAgain} />
        </EmptyState>
      </Page>
    );
  }
}
