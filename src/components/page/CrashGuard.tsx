import {Component, type ReactNode} from 'react';
import {forgetCachedData} from '../../services/data/cache';
import {CircleAlert} from '../ui/icons';
import {Stack} from '../ui/Layout';
import {Empty} from '../ui/States';

/** A damaged saved copy is the likeliest cause of a crash, so the first one drops the cache and draws again. */
export class CrashGuard extends Component<{children: ReactNode}> {
  override state = {crashed: false, retried: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  override componentDidCatch() {
    if (!this.state.retried) {
      this.retry();
    }
  }

  retry = () =>
    forgetCachedData().finally(() =>
      this.setState({crashed: false, retried: true}),
    );

  override render() {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <Stack fill centered>
        {this.state.retried && (
          <Empty
            icon={CircleAlert}
            title="Something went wrong"
            text="Your follows and drafts are safe."
            action={{label: 'Retry', onPress: this.retry}}
          />
        )}
      </Stack>
    );
  }
}
