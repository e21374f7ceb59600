import type { ComponentProps, ReactElement } from 'react';
import { Page } from './Page';
import { PageTitle } from './PageTitle';
import { QueryFallback } from './QueryFallback';

interface QueryFallbackPageProps extends ComponentProps<typeof QueryFallback> {
  title: string;
}

export function QueryFallbackPage({ title, state }: QueryFallbackPageProps): ReactElement {
  return (
    <Page>
      <PageTitle title={title} />
      <QueryFallback state={state} />
    </Page>
  );
}
