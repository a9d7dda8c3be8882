import { code128, drawingSVG } from 'bwip-js/browser';
import { useMemo } from 'react';

function drawBarcode(code) {
  const svg = code128({ text: code }, drawingSVG()).replace(
    '<svg ',
    '<svg preserveAspectRatio="none" ',
  );
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export function LabelButton({ label: { code, title, kind }, onScan }) {
  const imageUrl = useMemo(() => drawBarcode(code), [code]);
  return (
    <button className="label" onClick={() => onScan({ code, imageUrl })}>
      <small>{kind}</small>
      <strong>{title}</strong>
      <img src={imageUrl} alt="" />
      <code>{code}</code>
    </button>
  );
}
