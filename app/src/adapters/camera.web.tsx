import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { Camera, CameraAccess, ViewfinderProps } from '../ports/camera';

/** In a browser, expo-camera fetches its decoder from a CDN. This one comes from our own server. */
export const camera: Camera = { getAccess, askForAccess, Viewfinder };

async function getAccess(): Promise<CameraAccess> {
  if (!isSecureContext) return 'denied';
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'prompt' ? 'undetermined' : state;
}

async function askForAccess(): Promise<CameraAccess> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment' },
    });
    for (const track of stream.getTracks()) track.stop();
    return 'granted';
  } catch {
    return 'denied';
  }
}

function Viewfinder({ onScan, onFailure }: ViewfinderProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onScan);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    if (!video.current) return;
    const started = startScanning(video.current, report).catch(fail);
    return () => void started.then((stop) => stop?.());
  }, []);

  return <video ref={video} muted style={{ width: '100%', height: '100%', objectFit: 'cover' }} />;
}

async function startScanning(
  video: HTMLVideoElement,
  onScan: (text: string) => void,
): Promise<() => void> {
  const { frameLoop, QRCanvas, rearCamera } = await import('qr/dom.js');
  const decoder = new QRCanvas();
  const lens = await rearCamera(video);
  const stopReading = frameLoop(() => {
    void lens.readFrame(decoder, true).then((text) => typeof text === 'string' && onScan(text));
  }, video);
  return () => {
    stopReading();
    lens.stop();
  };
}
