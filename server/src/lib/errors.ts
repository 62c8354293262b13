/** An expected failure. `code` is stable and the app maps it to the user's words; `message` is for developers. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    detail: string,
  ) {
    super(detail);
    this.name = new.target.name;
  }
}

/** Input that passed the route's schema but breaks a rule. `field` is a dotted path such as `memberIds.2`. */
export class ValidationError extends HttpError {
  constructor(
    readonly field: string,
    code: string,
    detail: string,
  ) {
    super(400, code, detail);
  }
}

/** With the default code, the Bearer token is not valid and the app signs out. */
export class UnauthorizedError extends HttpError {
  constructor(code = 'unauthorized', detail = 'The Authorization header has no valid Bearer token') {
    super(401, code, detail);
  }
}

/** Takes no detail: every refusal has the same body, so it reveals nothing about the resource. */
export class ForbiddenError extends HttpError {
  constructor() {
    super(403, 'forbidden', 'The caller has no access to this resource');
  }
}

export class NotFoundError extends HttpError {
  constructor(entityName: string, id: string) {
    super(404, 'not_found', `${entityName} "${id}" does not exist`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, detail: string) {
    super(409, code, detail);
  }
}

export class RateLimitError extends HttpError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, 'rate_limited', `Rate limit exceeded: retry after ${retryAfterSeconds} seconds`);
  }
}
