import { formatVariance } from './text.js';

/** The badge of a quantity that is `variance` away from what it should be. */
export function getVarianceBadge(variance, matchLabel) {
  if (variance === 0) {
    return { label: matchLabel, tone: 'good' };
  }
  return variance < 0 ? { label: 'Short', tone: 'bad' } : { label: 'Over', tone: 'warning' };
}

/** A FigureCard figure for `variance`, which is null while it is not known. */
export function getVarianceFigure(variance) {
  if (variance === null) {
    return { label: 'Variance', value: '–' };
  }
  const color = variance === 0 ? 'text' : getVarianceBadge(variance).tone;
  return { label: 'Variance', value: formatVariance(variance), color };
}
