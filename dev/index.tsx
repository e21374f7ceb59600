import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { App } from '@/App';
import './preview.css';
import { PreviewPanel } from './PreviewPanel';
import { startPreview } from './start-preview';

const startup = startPreview().catch((error: Error) => error);

function PreviewPage(): ReactElement {
  const preview = use(startup);
  if (preview instanceof Error) return <p className="message">{preview.message}</p>;
  return (
    <div className="preview">
      <main className="phone">
        <App services={preview.services} />
      </main>
      <PreviewPanel {...preview} />
    </div>
  );
}

registerRootComponent(() => (
  <Suspense>
    <PreviewPage />
  </Suspense>
));
