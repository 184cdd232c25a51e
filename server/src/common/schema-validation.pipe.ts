import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { parseInput } from '@windrow/domain';
import { z } from 'zod';

/** Validates a route argument that declares a `schema`, with the domain's field error codes. */
export class SchemaValidationPipe implements PipeTransform {
  transform(value: unknown, { schema }: ArgumentMetadata): unknown {
    return schema instanceof z.ZodType ? parseInput(schema, value) : value;
  }
}
