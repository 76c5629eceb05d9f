import type {ReactElement, ReactNode} from 'react';
import {deleteAllData} from '../../features/account/accountApi';
import {ConfirmedButton} from '../ui/ConfirmedButton';

/** `what` says what goes, and `children` add to the dialog. */
type Props = {what: string; children?: ReactNode};

export function DeleteData({what, children}: Props): ReactElement {
  return (
    <ConfirmedButton
      danger
      label="Delete all data"
      title="Delete all your data?"
      message={`${what} This cannot be undone.`}
      confirmLabel="Delete everything"
      ifFailed="Nothing was deleted from this device."
      action={deleteAllData}>
      {children}
    </ConfirmedButton>
  );
}
