// zod compiles schemas with `new Function`, which the web build's content security policy forbids.
// Said this way and not by `z.config`, zod needn't run until a form opens.
globalThis.__zod_globalConfig ??= { jitless: true };
