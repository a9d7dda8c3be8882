import { createContext } from 'react';

/** `{targets, layers, deliverScannerCode}`, provided by ScanProvider. */
export const ScanContext = createContext(null);

/** The id of the enclosing ScanLayer; undefined outside any modal. */
export const ScanLayerContext = createContext(undefined);
