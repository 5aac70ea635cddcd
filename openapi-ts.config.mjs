import { defineConfig } from '@hey-api/openapi-ts';

// The generator expands a discriminator into intersections, which z.discriminatedUnion cannot take.
function removeDiscriminator(_name, schema) {
  delete schema.discriminator;
}

/** Makes `additionalProperties: false` reject unknown fields. */
function createStrictObject(context) {
  const { $, nodes, schema, symbols } = context;
  if (schema.additionalProperties?.type !== 'never') return undefined;
  return $(symbols.z).attr('strictObject').call(nodes.shape(context));
}

export default defineConfig({
  input: './server/openapi.yaml',
  output: { path: process.env.OPENAPI_OUTPUT_DIRECTORY ?? './src/generated', entryFile: false },
  parser: { patch: { schemas: removeDiscriminator } },
  plugins: [
    {
      name: 'zod',
      dates: { offset: true },
      definitions: { types: { infer: { name: '{{name}}' } } },
      requests: false,
      responses: false,
      '~resolvers': { object: createStrictObject },
    },
  ],
});
