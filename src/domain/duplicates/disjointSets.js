/** A union-find structure over the integers from 0 to `size - 1`. */
export function createDisjointSets(size) {
  // Holds the parent's index plus one, so that the initial zeros mean "is a root".
  const parents = new Int32Array(size);

  function findRoot(index) {
    let root = index;
    while (parents[root] !== 0) {
      root = parents[root] - 1;
    }
    for (let current = index; current !== root;) {
      const next = parents[current] - 1;
      parents[current] = root + 1;
      current = next;
    }
    return root;
  }

  function mergeSets(leftIndex, rightIndex) {
    const leftRoot = findRoot(leftIndex);
    const rightRoot = findRoot(rightIndex);
    if (leftRoot !== rightRoot) {
      parents[rightRoot] = leftRoot + 1;
    }
  }

  return { findRoot, mergeSets };
}
