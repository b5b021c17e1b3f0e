import { z } from "zod";

// Import this before any schema. The pages' security policy forbids the eval that zod would try.
z.config({ jitless: true });
