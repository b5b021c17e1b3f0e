// Stands in for a stylesheet, or for a module that the bundle leaves out.
export {};
