import { z } from 'zod';

/** A measured quantity. Null means missing; zero is a value. */
export const measureSchema = z.number().nullable();

/** An ISO 8601 instant. The API sends UTC. */
export const instantSchema = z.iso.datetime({ offset: true });

/** A calendar label, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();

/** A calendar label, `YYYY-MM`. */
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** A calendar label, `YYYY-S1` or `YYYY-S2`. */
export const halfYearSchema = z.string().regex(/^\d{4}-S[12]$/);
