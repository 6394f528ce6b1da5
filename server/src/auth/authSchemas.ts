import { z } from "zod";
import { emailSchema, userSchema } from "../accounts/accountSchemas.js";

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: "CodeRequest" });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const signInRequestSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .regex(/^\d{6}$/, "Expected six digits"),
  })
  .meta({ id: "SignInRequest" });
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInResponseSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: "SignInResponse" });
export type SignInResponse = z.infer<typeof signInResponseSchema>;
