import { createParamDecorator, type ExecutionContext } from '@nestjs/common';

import type { ApiRequest, Caller } from '../caller';

function getCaller(context: ExecutionContext): Caller | undefined {
  return context.switchToHttp().getRequest<ApiRequest>().caller;
}

export const CurrentCaller = createParamDecorator((_data, context) => getCaller(context));

export const CurrentMember = createParamDecorator((_data, context) => getCaller(context)?.member);
