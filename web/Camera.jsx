import { useEffect, useRef, useState } from 'react';
import { useLatestRef } from '../src/scanning/useLatestRef.js';
import { decodeVideoFrame } from './decoder/decoderClient.js';

const STREAM_CONSTRAINTS = {
  video: { facingMode: 'environment', width: { ideal: 1280 }, height: { ideal: 720 } },
};

function supportsTorch(track) {
  return Boolean(track.getCapabilities?.().torch);
}

/** Plays the back camera in `video` until `signal` aborts, and returns its track. */
async function openCamera(video, signal) {
  const stream = await navigator.mediaDevices.getUserMedia(STREAM_CONSTRAINTS);
  const [track] = stream.getVideoTracks();
  if (signal.aborted) {
    track.stop();
    throw signal.reason;
  }
  signal.addEventListener('abort', () => track.stop());
  video.srcObject = stream;
  await video.play();
  return track;
}

/** Scanning takes no touch, so the screen would otherwise lock in the middle of a task. */
function holdWakeLock(signal) {
  // A browser refuses the request in battery-saving mode.
  const request = navigator.wakeLock?.request('screen').catch(() => null);
  signal.addEventListener('abort', async () => (await request)?.release());
}

export function Camera(props) {
  const propsRef = useLatestRef(props);
  const videoRef = useRef(null);
  const [torchTrack, setTorchTrack] = useState(null);

  useEffect(() => {
    const video = videoRef.current;
    const controller = new AbortController();
    const { signal } = controller;

    function reportFault(error) {
      if (!signal.aborted) {
        controller.abort();
        const state = error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
        propsRef.current.onStatus({ state });
      }
    }

    async function readFrames() {
      const track = await openCamera(video, signal);
      track.addEventListener('ended', reportFault);
      setTorchTrack(supportsTorch(track) ? track : null);
      propsRef.current.onStatus({ state: 'ready', hasTorch: supportsTorch(track) });

      while (!signal.aborted) {
        const frame = propsRef.current.isDecoding ? await decodeVideoFrame(video) : null;
        if (frame && !signal.aborted) {
          propsRef.current.onFrame(frame);
        }
        await new Promise(resolve => video.requestVideoFrameCallback(resolve));
      }
    }

    holdWakeLock(signal);
    readFrames().catch(reportFault);
    return () => controller.abort();
  }, [propsRef]);

  useEffect(() => {
    // The request is rejected if the track has stopped meanwhile, which turns the torch off anyway.
    torchTrack?.applyConstraints({ advanced: [{ torch: props.isTorchOn }] }).catch(() => {});
  }, [torchTrack, props.isTorchOn]);

  return <video ref={videoRef} muted playsInline aria-hidden style={VIDEO_STYLE} />;
}

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
