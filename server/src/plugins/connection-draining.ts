import fastifyPlugin from 'fastify-plugin';

/**
 * During a shutdown, closes each connection once its response is sent. Node closes only the connections that are idle
 * when the shutdown starts, and would wait for the keep-alive timeout of the others.
 */
export const connectionDrainingPlugin = fastifyPlugin(async (app) => {
  let isClosing = false;

  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onResponse', (request, _reply, done) => {
    if (isClosing) request.socket.destroySoon();
    done();
  });
});
