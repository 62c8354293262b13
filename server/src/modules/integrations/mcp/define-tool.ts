import type { McpServer } from '@modelcontextprotocol/sdk/server/mcp.js';
import type { CallToolResult } from '@modelcontextprotocol/sdk/types.js';
import type { z } from 'zod';

import type { ApiTokenScope } from '../../../db/schema/api-tokens.js';
import { HttpError } from '../../../lib/errors.js';
import type { Actor, ServerContext } from '../../context.js';

interface ToolDefinition<Input> {
  name: string;
  description: string;
  /** The scope that a token needs to see and call the tool. */
  scope: ApiTokenScope;
  inputSchema: z.ZodType<Input>;
  run(context: ServerContext, actor: Actor, input: Input): Promise<object>;
}

interface Tool {
  scope: ApiTokenScope;
  register(server: McpServer, context: ServerContext, actor: Actor): void;
}

/** The SDK would return any error's message, and a query error's message holds SQL and its parameters. */
function describeToolError({ logger }: ServerContext, error: unknown): string {
  if (error instanceof HttpError) return `${error.code}: ${error.message}`;
  logger.error({ err: error }, 'MCP tool failed');
  return 'internal_error: The server failed to handle the request';
}

export function defineTool<Input>({ name, description, scope, inputSchema, run }: ToolDefinition<Input>): Tool {
  const config = { description, inputSchema, annotations: { readOnlyHint: scope === 'read', openWorldHint: false } };
  return {
    scope,
    register(server, context, actor) {
      server.registerTool(name, config, async (input): Promise<CallToolResult> => {
        try {
          return { content: [{ type: 'text', text: JSON.stringify(await run(context, actor, input)) }] };
        } catch (error) {
          return { isError: true, content: [{ type: 'text', text: describeToolError(context, error) }] };
        }
      });
    },
  };
}
