// SCAFFOLD (tooling): the production entry.
export {};
