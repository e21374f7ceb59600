import type { ReactElement } from 'react';
import { IllustratedMessage } from '../ui/IllustratedMessage';
import { AddFirstDogButton } from './AddFirstDogButton';

interface AddFirstDogMessageProps {
  title: string;
  message: string;
}

export function AddFirstDogMessage(props: AddFirstDogMessageProps): ReactElement {
  return (
    <IllustratedMessage icon="paw" {...props}>
      <AddFirstDogButton />
    </IllustratedMessage>
  );
}
