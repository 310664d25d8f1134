/** Signs in to the API, and returns `callApi(path, body?)`, which posts when it has a body. */
const createApiCaller = async (request, apiUrl, account) => {
  const { token } = await (await request.post(`${apiUrl}/auth/login`, { data: account })).json();
  return async (path, body) => {
    const response = await request.fetch(apiUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${token}` },
      data: body,
      failOnStatusCode: true,
    });
    return response.json();
  };
};

module.exports = { createApiCaller };
