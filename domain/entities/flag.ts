import { z } from 'zod';
import * as field from './fields';

/** Something that one phone remembers, such as a dismissed prompt. It is raised while it exists. */
export const flagSchema = z.object({ id: field.id });
