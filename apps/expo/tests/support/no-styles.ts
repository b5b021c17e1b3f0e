// Stands in for a stylesheet, which only Metro can compile.
export {};
