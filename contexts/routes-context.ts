import { createContext } from 'react';

/** The names of the routes that are registered for the current member. */
export const RouteNamesContext = createContext<ReadonlySet<string>>(new Set());
