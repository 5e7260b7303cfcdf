import { z } from 'zod';

const requiredText = z.string().min(1);

/** The data controller. Undefined unless all three environment variables are set. */
export const OPERATOR = z
  .object({ name: requiredText, address: requiredText, email: requiredText })
  .safeParse({
    name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
    address: process.env.EXPO_PUBLIC_OPERATOR_ADDRESS,
    email: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
  }).data;
