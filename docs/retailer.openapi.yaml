openapi: 3.1.0
info:
  title: The retailer's API for Dito e Cesto
  version: 2.0.0
  description: >
    What a retailer implements so that Dito e Cesto can search its catalogue, rank by a shopper's orders and fill their
    basket. Only the app's Cloud Functions call it. Any request may arrive more than once.
security:
  - apiKey: []

paths:
  /products:
    get:
      operationId: listProducts
      summary: One page of the catalogue
      parameters:
        - $ref: '#/components/parameters/cursor'
      responses:
        '200':
          description: The page. Its size is the retailer's choice.
          content:
            application/json:
              schema:
                type: object
                required: [products, total, nextCursor]
                properties:
                  products: { type: array, items: { $ref: '#/components/schemas/Product' } }
                  total:
                    type: integer
                    minimum: 0
                    description: The number of entries on all pages. A copy that ends over 1% short of it is discarded.
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        '429': { $ref: '#/components/responses/Busy' }

  /customers/lookup:
    post:
      operationId: findCustomer
      summary: The customer with an e-mail address
      description: The shopper has proved that the address is theirs. It travels in the body to stay out of access logs.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, format: email, description: Trimmed and in lower case. }
      responses:
        '200':
          description: The customer.
          content:
            application/json:
              schema:
                type: object
                required: [id]
                properties:
                  id: { $ref: '#/components/schemas/CustomerId' }
        '404': { $ref: '#/components/responses/NoCustomer' }
        '429': { $ref: '#/components/responses/Busy' }

  /customers/{id}/orders:
    get:
      operationId: listOrders
      summary: One page of a customer's orders, in any order
      description: A long history is read in several goes, so a cursor must stay valid for 10 minutes.
      parameters:
        - $ref: '#/components/parameters/customerId'
        - $ref: '#/components/parameters/cursor'
      responses:
        '200':
          description: The page. A customer who never ordered has one empty page.
          content:
            application/json:
              schema:
                type: object
                required: [orders, nextCursor]
                properties:
                  orders: { type: array, items: { $ref: '#/components/schemas/Order' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        '404': { $ref: '#/components/responses/NoCustomer' }
        '429': { $ref: '#/components/responses/Busy' }

  /customers/{id}/carts/{cartId}:
    put:
      operationId: replaceCart
      summary: Put a cart's lines in the customer's basket
      description: >
        Replaces the lines sent earlier under this `cartId`, and leaves the rest of the basket alone. The same request
        twice changes nothing, a line left out is removed, and lines under different cart ids add up. Checkout forgets
        what each cart id held, but not its revision.
      parameters:
        - $ref: '#/components/parameters/customerId'
        - { name: cartId, in: path, required: true, schema: { type: string, pattern: '^[A-Za-z0-9][\w-]{0,63}$' } }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [revision, lines]
              properties:
                revision:
                  type: integer
                  format: int64
                  minimum: 1
                  maximum: 9007199254740991
                  description: >
                    Rises with each send of this `cartId`, by any amount. A request with a lower revision than one
                    already applied changes nothing and gets 409. An equal one is a retry, and is answered as usual.
                    Compare and replace in one step, and remember the highest for at least a day.
                lines:
                  type: array
                  description: No SKU appears twice.
                  minItems: 1
                  maxItems: 150
                  items:
                    type: object
                    required: [sku, quantity]
                    properties:
                      sku: { $ref: '#/components/schemas/Sku' }
                      quantity: { type: integer, minimum: 1, maximum: 99 }
      responses:
        '200':
          description: Each line is accepted whole or rejected whole. The status is 200 even if all are rejected.
          content:
            application/json:
              schema:
                type: object
                required: [accepted, webUrl]
                properties:
                  accepted: { type: array, items: { $ref: '#/components/schemas/Sku' } }
                  rejected:
                    type: [array, 'null']
                    items:
                      type: object
                      required: [sku, reason]
                      properties:
                        sku: { $ref: '#/components/schemas/Sku' }
                        reason: { enum: [out-of-stock, not-sold, quantity-limit, other] }
                  appUrl:
                    type: [string, 'null']
                    format: uri
                    description: A deep link to the basket in the retailer's app, if it has one.
                  webUrl: { type: string, format: uri, description: The basket on the retailer's website. }
        '404': { $ref: '#/components/responses/NoCustomer' }
        '409': { description: A higher revision of this cart has been applied. Nothing was changed. }
        '429': { $ref: '#/components/responses/Busy' }

components:
  securitySchemes:
    apiKey: { type: http, scheme: bearer }

  parameters:
    customerId: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/CustomerId' } }
    cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the page before. Absent for the first page.
      schema: { type: string }

  responses:
    NoCustomer:
      description: There is no such customer, or they may not use the app.
    Busy:
      description: Too many requests.
      headers:
        Retry-After: { description: Seconds to wait., schema: { type: integer } }

  schemas:
    Sku: { type: string, minLength: 1, maxLength: 64, description: A cart gives it exactly as `/products` did. }
    CustomerId: { type: string, minLength: 1, maxLength: 128 }
    NextCursor: { type: [string, 'null'], minLength: 1, description: Null on the last page. }

    Product:
      type: object
      description: A field that is not required may also be null or empty.
      required: [sku, name, price]
      properties:
        sku: { $ref: '#/components/schemas/Sku' }
        ean:
          type: array
          items: { type: string }
          description: >
            Every barcode of the product: EAN-13, EAN-8, UPC-A, UPC-E or GTIN-14, with or without leading zeros. For
            goods weighed in the shop, the first seven digits of the scale's label followed by six zeros.
        name: { type: string, minLength: 1, examples: [Leite UHT Meio Gordo] }
        brand: { type: string }
        size: { type: string, examples: [1 L, 4 x 125 g, 12 un] }
        price: { type: number, minimum: 0, description: Euros for one orderable unit. 0 means not on sale. }
        promoPrice: { type: [number, 'null'], minimum: 0, description: Counts only if above 0 and below `price`. }
        promoEnds:
          type: [string, 'null']
          format: date
          description: The promotion's last day in Lisbon, or null if it has none.
        imageUrl: { type: string, format: uri, description: The picture must be served over HTTPS. }
        category: { type: string, description: From aisle to shelf., examples: [Laticínios > Leite > Meio Gordo] }

    Order:
      type: object
      required: [id, placedAt, lines]
      properties:
        id: { type: string, minLength: 1 }
        placedAt: { type: string, format: date-time }
        lines:
          type: array
          items:
            type: object
            required: [sku]
            properties:
              sku: { $ref: '#/components/schemas/Sku' }
              name: { type: string, description: Shown once the product has left the catalogue. }
              quantity: { type: number, default: 1, description: A line of zero or less is not a purchase. }
