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
      <iframe title="Inlay" src="./app.html" className="phone" />
      {preview && <HomeScreen preview={preview} />}
      {preview && <DeviceControls preview={preview} />}
    </>
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
