/** A round outline of small arcs, in a square of 100. */
export function scalloped(arcs: number, radius: number): string {
  return Array.from({ length: arcs + 1 }, (_, index) => {
    const angle = (index / arcs) * 2 * Math.PI;
    const [x, y] = [50 + radius * Math.sin(angle), 50 - radius * Math.cos(angle)];
    return `${index === 0 ? "M" : "A11 11 0 0 1 "}${x.toFixed(1)} ${y.toFixed(1)}`;
  }).join("");
}
