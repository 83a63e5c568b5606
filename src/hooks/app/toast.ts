import {create} from 'zustand';
import {isOffline} from '../../services/data/connection';
import {failureOf, Refusal} from '../../services/data/failure';

interface Toast {
  text: string;
  action?: {label: string; run(): void};
}

export const useToast = create<{toast: Toast | null}>(() => ({toast: null}));

export const showToast = (text: string, action?: Toast['action']) =>
  useToast.setState({toast: {text, action}});

export const hideToast = () => useToast.setState({toast: null});

export const showRetryToast = (reason: string, run: () => void) =>
  showToast(reason, {label: 'Retry', run});

/** Offline writes would hang and land later, so they are refused before they start. */
export function mustBeOnline(): void {
  if (isOffline()) {
    throw new Refusal('You’re offline. Nothing was lost.');
  }
}

/** Runs a write. If it fails or is refused, the toast gives the reason and runs it again on Retry. */
export async function tryWrite(
  write: () => Promise<unknown>,
  done?: string,
): Promise<void> {
  try {
    mustBeOnline();
    await write();
    if (done) {
      showToast(done);
    }
  } catch (error) {
    showRetryToast(failureOf(error).reason, () => tryWrite(write, done));
  }
}
