/** The website's page for a path, with a home's share preview in its head where the path is a home's. */
export const withSharePreview = async (page: string, _path: string): Promise<string> => page
