/** Runs `make` for 0 to `count`, a few at a time. */
export async function many<Made>(count: number, make: (index: number) => Promise<Made>) {
  const made: Made[] = [];
  let next = 0;
  const work = async () => {
    for (let index = next++; index < count; index = next++) made[index] = await make(index);
  };
  await Promise.all([work(), work(), work(), work()]);
  return made;
}
