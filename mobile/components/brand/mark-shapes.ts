/** A clementine with a leaf, on a 100-point square. The icon and splash are drawn from it too. */
export const markShapes: { d: string; fill: string }[] = [
  { fill: '#e8731c', d: 'M50 28c21-4 40 10 40 33 0 20-18 33-40 33S10 81 10 61c0-23 19-37 40-33z' },
  { fill: '#c9550f', d: 'M85 44c3 5 5 10 5 17 0 20-18 33-40 33-12 0-23-4-30-11 33 11 68-5 65-39z' },
  {
    fill: '#f9b26a',
    d: 'M21 58c0-9 6-17 15-19a2.6 2.6 0 0 1 1 5c-7 2-11 7-11 14a2.5 2.5 0 0 1-5 0z',
  },
  { fill: '#5b3a1e', d: 'M48 32c0-6-2-11-5-15a2.3 2.3 0 0 1 4-3c4 5 6 11 6 18a2.5 2.5 0 0 1-5 0z' },
  { fill: '#4c8a4f', d: 'M51 24C54 10 68 4 84 8c-3 14-17 21-33 16z' },
  { fill: '#356b3b', d: 'M51 24c11-4 22-9 33-16-3 14-17 21-33 16z' },
]
