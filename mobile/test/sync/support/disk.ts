/** A device's storage and keychain, which outlive the app. Like AsyncStorage, it has a total and a value limit. */
export class Disk {
  secret: string | null = null;
  values = new Map<string, string>();
  totalLimit = Infinity;
  valueLimit = 2 * 1024 * 1024;

  get used() {
    let used = 0;
    for (const value of this.values.values()) used += value.length;
    return used;
  }

  keys(part: string) {
    return [...this.values.keys()].filter((key) => key.includes(part));
  }

  write(key: string, value: string) {
    const growth = value.length - (this.values.get(key)?.length ?? 0);
    if (Buffer.byteLength(value) > this.valueLimit) throw new Error('Row too big to fit into CursorWindow');
    if (growth > 0 && this.totalLimit < Infinity && this.used + growth > this.totalLimit)
      throw new Error('database or disk is full');
    this.values.set(key, value);
  }

  copy() {
    return Object.assign(new Disk(), this, { values: new Map(this.values) });
  }
}
