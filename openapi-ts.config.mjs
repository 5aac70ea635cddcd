import { defineConfig } from '@hey-api/openapi-ts';

// The generator expands a discriminator into intersections, whose errors name no field. So the
// discriminator is taken out before parsing, and createDiscriminatedUnion puts it back.
const discriminatorsByVariantRef = new Map();

function extractDiscriminator(_name, schema) {
  if (!schema.discriminator) return;
  for (const { $ref } of schema.oneOf) {
    discriminatorsByVariantRef.set($ref, schema.discriminator.propertyName);
  }
  delete schema.discriminator;
}

function createDiscriminatedUnion({ $, childResults, schemas, symbols }) {
  const propertyName = discriminatorsByVariantRef.get(schemas[0].$ref);
  if (!propertyName) return undefined;
  const variants = $.array(...childResults.map((result) => result.expression));
  return $(symbols.z).attr('discriminatedUnion').call($.literal(propertyName), variants);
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
  parser: { patch: { schemas: extractDiscriminator } },
  plugins: [
    {
      name: 'zod',
      dates: { offset: true },
      definitions: { types: { infer: { name: '{{name}}' } } },
      requests: false,
      responses: false,
      '~resolvers': { object: createStrictObject, union: createDiscriminatedUnion },
    },
  ],
});
