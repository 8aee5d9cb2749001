/** States that the sum of coefficient × unknown over `terms` equals `value`. */
export interface LinearConstraint {
  terms: [unknownIndex: number, coefficient: number][];
  value: number;
  /** The inverse of the variance. */
  weight: number;
}

/** Minimises the weighted squared errors. The constraints must determine every unknown. */
export function solveLeastSquares(constraints: LinearConstraint[], unknownCount: number): Float64Array {
  // The normal equations, with the right-hand side as the last column.
  const matrix = Array.from({length: unknownCount}, () => new Float64Array(unknownCount + 1));
  for (const {terms, value, weight} of constraints) {
    for (const [rowIndex, rowCoefficient] of terms) {
      const row = matrix[rowIndex];
      if (!row) throw new RangeError(`unknownIndex ${rowIndex} exceeds unknownCount ${unknownCount}`);
      for (const [index, coefficient] of terms)
        row[index] = (row[index] ?? 0) + weight * rowCoefficient * coefficient;
      row[unknownCount] = (row[unknownCount] ?? 0) + weight * rowCoefficient * value;
    }
  }
  // Gauss-Jordan elimination. The matrix is positive definite, so it needs no pivoting.
  matrix.forEach((pivotRow, pivot) => {
    for (const row of matrix) {
      const factor = (row[pivot] ?? 0) / (pivotRow[pivot] ?? 1);
      if (row === pivotRow || factor === 0) continue;
      for (let index = pivot; index <= unknownCount; index++)
        row[index] = (row[index] ?? 0) - factor * (pivotRow[index] ?? 0);
    }
  });
  return Float64Array.from(matrix, (row, index) => (row[unknownCount] ?? 0) / (row[index] ?? 1));
}
