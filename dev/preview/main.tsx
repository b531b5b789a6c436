import { useEffect, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { DeviceControls } from './DeviceControls';
import { HomeScreen } from './HomeScreen';
import { PREVIEW_READY_EVENT, type PreviewHandle } from './previewHandle';

/** The app runs in a frame, so that its window and modals have a phone's size. */
function Preview(): ReactElement {
  const [preview, setPreview] = useState<PreviewHandle | null>(null);

  useEffect(() => {
    const handleReady = (event: CustomEvent<PreviewHandle>): void => setPreview(event.detail);
    window.addEventListener(PREVIEW_READY_EVENT, handleReady);
    return () => window.removeEventListener(PREVIEW_READY_EVENT, handleReady);
  }, []);

  return (
    <>
      <div>
        <h2>Inlay</h2>
        <iframe title="Inlay" src="./app.html" className="phone" />
      </div>
      <div>
        <h2>Simulated home screen</h2>
        {preview ? <HomeScreen preview={preview} /> : <div className="phone home-screen" />}
      </div>
      <div className="controls-column">
        <h2>Simulated phone</h2>
        {preview && <DeviceControls preview={preview} />}
      </div>
    </>
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
