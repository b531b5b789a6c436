export interface ThemePackage {
  readonly id: string;
  readonly name: string;
  readonly author: string;
}
