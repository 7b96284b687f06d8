import fallbackImage from "assets/car.png"
import { ReactElement, useState } from "react"
import { Image, ImageStyle, StyleProp } from "react-native"

interface CarImageProps {
    imageUrl: string | null
    style: StyleProp<ImageStyle>
}

const CarImage = ({ imageUrl, style }: CarImageProps): ReactElement => {
    const [failedUrl, setFailedUrl] = useState<string | null>(null)
    const source = imageUrl === null || imageUrl === failedUrl ? fallbackImage : { uri: imageUrl }

    return <Image testID="car-image" source={source} resizeMode="contain" style={style} onError={() => setFailedUrl(imageUrl)} />
}

export default CarImage
