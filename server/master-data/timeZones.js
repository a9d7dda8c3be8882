import { getTimeZones } from '@vvo/tzdb';
import { z } from 'zod';
import { pageQuerySchema } from '../http/paging.js';

// The list is constant, so its cursor is an offset.
export const timeZoneQuerySchema = pageQuerySchema.extend({
  cursor: z.coerce.number().int().min(0).default(0),
});

let timeZones;

function loadTimeZones() {
  return getTimeZones({ includeUtc: true })
    .map(({ name, alternativeName, countryName, mainCities, group }) => ({
      zone: { id: name, name: alternativeName, countryName },
      searchText: [alternativeName, countryName, ...mainCities, ...group]
        .join(' ')
        .replaceAll('_', ' ')
        .toLowerCase(),
    }))
    .sort((left, right) => left.zone.id.localeCompare(right.zone.id));
}

export function listTimeZones({ q = '', limit, cursor }) {
  timeZones ??= loadTimeZones();
  const text = q.replaceAll('_', ' ').toLowerCase();
  const matches = timeZones.filter(({ searchText }) => searchText.includes(text));
  const endIndex = cursor + limit;
  return {
    data: matches.slice(cursor, endIndex).map(({ zone }) => zone),
    next: endIndex < matches.length ? String(endIndex) : null,
  };
}
