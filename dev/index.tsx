import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { App } from '@/App';
import { MARKS } from './marks';
import './preview.css';
import { PreviewPanel } from './PreviewPanel';
import { startPreview, type Preview } from './start-preview';

function PreviewPage({ startup }: { startup: Promise<Preview | Error> }): ReactElement {
  const preview = use(startup);
  if (preview instanceof Error) return <p className="message">{preview.message}</p>;
  performance.mark(MARKS.appStart);
  return (
    <div className="preview">
      <main className="phone">
        <App services={preview.services} />
      </main>
      <PreviewPanel {...preview} />
    </div>
  );
}

if (location.hash === '#benchmark') {
  // The command benchmark needs this build's expo-sqlite, and no app beside it.
  void import('../benchmarks/page');
} else {
  const startup = startPreview().catch((error: Error) => error);
  registerRootComponent(() => (
    <Suspense>
      <PreviewPage startup={startup} />
    </Suspense>
  ));
}
