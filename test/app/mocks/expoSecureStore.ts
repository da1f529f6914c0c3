const valuesByKey = new Map<string, string>();

export async function getItemAsync(key: string) {
  return valuesByKey.get(key) ?? null;
}

export async function setItemAsync(key: string, value: string) {
  valuesByKey.set(key, value);
}

export async function deleteItemAsync(key: string) {
  valuesByKey.delete(key);
}
